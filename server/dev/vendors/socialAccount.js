import { generateSerial, MockAccount } from './accounts.js';

export class SocialAccount extends MockAccount {
  pages = [];
  leads = [];
  posts = [];
  imageContentsById = new Map();
  subscriptions = [];

  addPage(name, id = generateSerial()) {
    const page = { id: String(id), name };
    this.pages.push(page);
    return page;
  }

  /** @param {{ firstName?: string, lastName?: string, email?: string, company?: string }} person */
  addLead(page, person) {
    const lead = {
      ...person,
      id: String(generateSerial()),
      pageId: page.id,
      submittedAt: Date.now(),
    };
    this.leads.push(lead);
    return lead;
  }
}
