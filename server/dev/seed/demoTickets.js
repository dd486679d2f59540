export const DEMO_TEMPLATES = [
  {
    kind: 'auto_response',
    name: 'We got your message',
    subject: 'Re: {{ticketSubject}}',
    body: 'Hi {{firstName|there}},\n\nThanks for writing. Your request is **#{{ticketNumber}}**, and a person will answer within one working day.\n\nTo add anything, reply to this email.\n\n{{workspaceName}}',
  },
  {
    kind: 'survey',
    name: 'How did we do?',
    subject: 'How did we do with request #{{ticketNumber}}?',
    body: 'Hi {{firstName|there}},\n\nWe have closed “{{ticketSubject}}”. How would you rate the help you got?',
  },
  {
    kind: 'saved_reply',
    name: 'Ask for the order number',
    body: 'Hi {{firstName|there}},\n\nCould you send me the order number? It is at the top right of your packing slip.\n\n{{senderName}}',
  },
  {
    kind: 'saved_reply',
    name: 'Replacement on its way',
    body: 'Hi {{firstName|there}},\n\nSorry about that. A replacement leaves our warehouse today at no charge, and you do not need to return anything.\n\n{{senderName}}',
  },
  {
    kind: 'saved_reply',
    name: 'Delivery times',
    body: 'Hi {{firstName|there}},\n\nOrders placed before 2 PM ship the same day and arrive in two to three working days.\n\n{{senderName}}',
  },
];

/** In `thread`, the customer and the agent take turns. A ticket without a reply is new. */
export const DEMO_TICKETS = [
  {
    ageInHours: 610,
    subject: 'Shelf brackets missing from order 4102',
    type: 'complaint',
    priority: 'high',
    status: 'resolved',
    rating: 5,
    comment: 'They arrived the next morning.',
    thread: [
      'The shelves came without brackets.',
      'Sorry! Twelve brackets go out by courier tonight.',
    ],
  },
  {
    ageInHours: 175,
    subject: 'Copy of our last statement',
    priority: 'low',
    status: 'resolved',
    rating: 4,
    thread: ['Our accountant needs the last statement.', 'Our billing team has just sent it over.'],
  },
  {
    ageInHours: 430,
    subject: 'Charged twice for shipping',
    type: 'complaint',
    priority: 'high',
    status: 'resolved',
    rating: 2,
    comment: 'Fixed, but I had to ask twice.',
    thread: [
      'Invoice 7731 lists shipping twice.',
      'I am checking with billing.',
      'Any news?',
      'The $38 is back on your card.',
    ],
  },
  {
    ageInHours: 171,
    subject: 'Are the nitrile gloves food safe?',
    status: 'resolved',
    rating: 5,
    thread: [
      'Can we use the blue gloves in our kitchen?',
      'Yes, they are certified for food contact.',
    ],
  },
  {
    ageInHours: 260,
    subject: 'Driver cannot find our dock',
    priority: 'urgent',
    status: 'resolved',
    rating: 5,
    comment: 'Noor called the driver herself. Great service.',
    thread: ['Your truck has passed us twice.', 'I spoke to the driver, who is turning in now.'],
  },
  {
    ageInHours: 170,
    subject: 'Exchange aprons for a larger size',
    status: 'resolved',
    rating: 4,
    thread: [
      'Can we swap ten medium aprons for large?',
      'Of course. They ship today with a return label.',
    ],
  },
  {
    ageInHours: 172,
    subject: 'Holiday opening hours',
    priority: 'low',
    status: 'resolved',
    thread: ['Is the warehouse open on Monday?', 'Yes, from 8 AM until noon.'],
  },
  {
    ageInHours: 200,
    subject: 'Tax exemption certificate',
    priority: 'low',
    status: 'pending',
    thread: [
      'We are tax exempt. Can you update our account?',
      'Gladly. Could you send a copy of the certificate?',
    ],
  },
  {
    ageInHours: 30,
    subject: 'Add a second billing contact',
    priority: 'low',
    status: 'open',
    thread: [
      'Please copy our bookkeeper on invoices.',
      'Sure. What is their name?',
      'Lena Fischer. She is already on our account.',
    ],
  },
  {
    ageInHours: 28,
    subject: 'The new catalog is much clearer',
    type: 'feedback',
    priority: 'low',
    status: 'open',
    thread: [
      'The size charts save us a lot of time. Could you add weights?',
      'Thank you! I will ask the catalog team about weights.',
    ],
  },
  {
    ageInHours: 26,
    subject: 'Label printer jams on every roll',
    type: 'complaint',
    status: 'open',
    note: 'Third report about this batch. I have asked the supplier.',
    thread: [
      'The new label rolls jam after a few prints.',
      'Which batch number is on the box?',
      'It says L-2291.',
    ],
  },
  {
    ageInHours: 190,
    subject: 'Return 40 unopened cartons',
    status: 'pending',
    thread: ['We ordered too many. Can we return 40?', 'Yes. Which day suits you for the pickup?'],
  },
  {
    ageInHours: 9,
    subject: 'Can we split the delivery?',
    status: 'open',
    thread: [
      'We only have room for half of the order this week.',
      'That should work. I am confirming dates with the carrier.',
    ],
  },
  {
    ageInHours: 7,
    subject: 'Invoice shows the wrong address',
    copiedMailbox: 'accounts',
    priority: 'high',
    status: 'open',
    thread: [
      'Invoice 7902 has our old address, so finance cannot pay it.',
      'Thanks for telling us. I am having it reissued.',
    ],
  },
  {
    ageInHours: 5,
    subject: 'Pallet arrived damaged',
    opportunityTitle: 'Display shelving',
    type: 'complaint',
    priority: 'urgent',
    status: 'open',
    note: 'Sales has a proposal out with them. Ship today.',
    file: {
      fileName: 'damaged-items.csv',
      contentType: 'text/csv',
      content: Buffer.from('Carton,Item,Quantity\n2,Glass jars,48\n5,Jar lids,200\n'),
    },
    thread: [
      'Two of the six cartons were crushed on arrival. Can you replace them this week?',
      'Sorry about that. I am checking stock now.',
      'Thank you. We need them by Friday.',
    ],
  },
  {
    ageInHours: 3,
    subject: 'Do you deliver to the islands?',
    thread: ['We are opening a second site on Peaks Island. Do you deliver there?'],
  },
  {
    ageInHours: 2,
    subject: 'Wrong color towels in order 4398',
    type: 'complaint',
    priority: 'high',
    thread: ['We ordered white towels and received gray. Guests arrive on Saturday.'],
  },
  {
    ageInHours: 0.4,
    subject: 'Safety data sheet for the floor cleaner',
    thread: ['Our inspector asked for the data sheet. Could you send it?'],
  },
];

export const DEMO_SPAM = {
  mailbox: 'support',
  reason: 'blocked_sender',
  author: { name: 'Rank Rocket', address: 'offers@rankrocket.example' },
  subject: 'Your website is losing customers',
  body: 'We found 47 errors on your website. Reply today for a free audit.',
};
