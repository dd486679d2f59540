import { Op } from 'sequelize';
import { Lead } from '../../src/models/Lead.js';
import { enrollPerson } from '../../src/services/automation/sequences/enrollments.js';
import { createSequence } from '../../src/services/automation/sequences/sequences.js';
import { findRecords } from '../../src/services/core/records/recordStore.js';

const ENROLLED_LEAD_COUNT = 5;

// The first step is a wait, so that the demo data is the same at any time of day.
const SEQUENCE = {
  name: 'After a demo request',
  sendWindow: {
    intervals: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '09:00', end: '17:00' })),
  },
  steps: [
    { type: 'wait', days: 1 },
    {
      type: 'send_email',
      subject: 'Thanks for your request',
      body: 'Hi {{firstName|there}},\n\nWhich day suits you for a short demo?\n\n{{senderName}}',
    },
    { type: 'wait', days: 2 },
    { type: 'create_task', body: 'Call to book the demo' },
    { type: 'wait', days: 3 },
    { type: 'send_email', body: 'Shall I close your request, or try again later?' },
  ],
};

export function seedSequences({ members, runAs }) {
  return runAs(members.maya, 1, async (context) => {
    const { id: sequenceId } = await createSequence(context, SEQUENCE);
    const leads = await findRecords(
      context,
      Lead,
      { status: 'contacted', email: { [Op.ne]: null } },
      { order: ['createdAt'], limit: ENROLLED_LEAD_COUNT, lock: true },
    );

    for (const record of leads) {
      await enrollPerson(context, { type: 'lead', record }, { sequenceId });
    }
  });
}
