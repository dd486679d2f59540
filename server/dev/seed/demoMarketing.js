export const CONSENT_SETTINGS = {
  consentText: 'Send me offers and product news by email. I can unsubscribe at any time.',
  privacyUrl: 'https://harborlight.example/privacy',
};

// The ratios are fractions of the recipients.
export const SENT_CAMPAIGNS = [
  {
    ageInDays: 290,
    openRatio: 0.52,
    clickRatio: 0.17,
    name: 'New warehouse announcement',
    subject: 'We have moved to Wharf Street',
    segment: { entities: ['contacts'], tags: ['standing order'] },
    body: `![Shelves in the new warehouse](shelves)

Hi {{firstName|there}},

Our new warehouse holds twice the stock, so more of your order ships the same day.

[See what is in stock](https://harborlight.example/catalog "button")`,
  },
  {
    ageInDays: 160,
    openRatio: 0.58,
    clickRatio: 0.22,
    name: 'Coastal delivery routes',
    subject: 'Two deliveries a week along the coast',
    segment: { entities: ['contacts'], tags: ['standing order'] },
    body: `![Our truck on the coast road](harbor)

Hi {{firstName|there}},

Our trucks now run from Kittery to Eastport every Tuesday and Friday.

[Choose your delivery day](https://harborlight.example/routes "button")`,
  },
  {
    ageInDays: 96,
    openRatio: 0.46,
    clickRatio: 0.14,
    name: 'Autumn restock reminder',
    subject: 'Stock up before the holiday rush',
    segment: { entities: ['leads', 'contacts'], tags: ['catalog', 'standing order'] },
    body: `Hi {{firstName|there}},

Carriers get slow in the last weeks of the year. Order this month and we will hold today's prices and **deliver on the day you choose**.

[Plan your restock](https://harborlight.example/restock "button")

Theo at Harborlight`,
  },
  {
    ageInDays: 19,
    openRatio: 0.62,
    clickRatio: 0.25,
    name: 'Volume pricing for large sites',
    subject: 'Better prices for {{company|your team}}',
    segment: { entities: ['leads', 'contacts'], tags: ['large site', 'standing order'] },
    body: `Hi {{firstName|there}},

Ordering for several sites? Your orders now count together.

| Monthly orders | Discount |
| --- | --- |
| From $2,000 | 5% |
| From $5,000 | 9% |
| From $12,000 | 14% |

[See your price list](https://harborlight.example/volume "button")`,
  },
  {
    ageInDays: 1,
    openRatio: 0.42,
    clickRatio: 0.12,
    name: 'Winter product update',
    subject: 'What is new this winter',
    segment: { tags: ['newsletter'] },
    losesRecipients: true,
    body: `![Our truck on the coast road](harbor)

# New this winter

Hi {{firstName|there}},

You asked for fewer deliveries and less packaging. Here is what changed:

- **Next-day delivery** now covers all of New England
- **Refill drums** for our twelve best-selling cleaners
- **Standing orders** that you can pause at any time

[Browse the winter catalog](https://harborlight.example/catalog "button")

Warm wishes,
Theo at Harborlight`,
  },
];

export const SCHEDULED_CAMPAIGN = {
  name: 'Spring trade show invitation',
  subject: 'Meet us at the Portland Trade Expo',
  segment: { entities: ['leads', 'contacts'], isCustomer: true },
  body: `Hi {{firstName|there}},

We are at **stand 14** all three days, with the new range and good coffee.

[Reserve a time with us](https://harborlight.example/expo "button")`,
};

export const DRAFT_CAMPAIGN = {
  name: 'Trial follow-up',
  subject: 'How was your first order?',
  segment: { tags: ['trial'] },
  body: `Hi {{firstName|there}},

Did everything arrive as you expected? Reply to this email and tell us what we could do better.`,
};

export const LANDING_PAGES = [
  {
    title: 'Spring trade offer',
    slug: 'spring-trade-offer',
    published: true,
    views: 148,
    submissions: 9,
    ...CONSENT_SETTINGS,
    fields: ['firstName', 'lastName', 'email', 'company', 'message'],
    thankYouText: 'Your quote will reach you within one working day.',
    content: `# Save 15% this spring

![Stocked shelves](shelves)

Tell us what you stock and we will send a **tailored quote** within a day.

- Free delivery on your first three orders
- No minimum order and no contract
- One account manager who knows your business

> "We cut our supply bill by a fifth and stopped running out of things." Elin Lund, Fjord Cycles`,
  },
  {
    title: 'Get the wholesale catalog',
    slug: 'wholesale-catalog',
    published: true,
    views: 61,
    submissions: 5,
    ...CONSENT_SETTINGS,
    confirmsConsent: true,
    fields: ['firstName', 'lastName', 'email'],
    thankYouText: 'We will email you the catalog today.',
    content:
      '![Our truck on the coast road](harbor)\n\nMore than **4,000 products** for hotels, clinics and workshops, with trade prices.',
  },
  {
    title: 'Warehouse open day',
    slug: 'open-day',
    fields: ['firstName', 'lastName', 'email', 'phone'],
    content: 'Tour the new warehouse, meet the team and try the range. Lunch is on us.',
  },
];
