/**
 * Each first step is a wait, so that the demo data is the same at any time of day. The oldest leads
 * with `leadStatus` get the `enrollments`, whose `stepCount` is the number of completed steps.
 */
export const DEMO_SEQUENCES = [
  {
    name: 'After a demo request',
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
    leadStatus: 'contacted',
    enrollments: [
      { ageInDays: 16, stepCount: 6 },
      { ageInDays: 13, stepCount: 2, reply: 'Thursday morning works. Can you bring samples?' },
      { ageInDays: 9, stepCount: 6 },
      { ageInDays: 4, stepCount: 4 },
      { ageInDays: 2, stepCount: 2 },
      { ageInDays: 2, stepCount: 2, reply: 'Tuesday after lunch suits us.' },
      { ageInDays: 0, stepCount: 0 },
      { ageInDays: 0, stepCount: 0 },
    ],
  },
  {
    name: 'Sample box follow-up',
    steps: [
      { type: 'wait', days: 2 },
      {
        type: 'send_email',
        subject: 'Did the samples arrive?',
        body: 'Hi {{firstName|there}},\n\nWhat does your team think of the samples?\n\n{{senderName}}',
      },
      { type: 'wait', days: 5 },
      { type: 'create_task', body: 'Call to agree on a first order' },
    ],
    leadStatus: 'qualified',
    enrollments: [
      { ageInDays: 4, stepCount: 2 },
      { ageInDays: 3, stepCount: 2 },
      { ageInDays: 0, stepCount: 0 },
    ],
  },
  {
    name: 'Spring trade show',
    steps: [
      { type: 'wait', days: 1 },
      {
        type: 'send_email',
        subject: 'Good to meet you at the show',
        body: 'Hi {{firstName|there}},\n\nShall I send prices for what you saw at our stand?\n\n{{senderName}}',
      },
      { type: 'wait', days: 4 },
      { type: 'send_email', body: 'Our show prices hold until the end of the month.' },
    ],
    leadStatus: 'new',
    enrollments: [],
  },
];
