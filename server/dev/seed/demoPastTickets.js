/** The resolved tickets of the past year, in the form of DEMO_TICKETS. */
export const PAST_TICKETS = [
  {
    ageInHours: 340 * 24,
    subject: 'Set up a standing order',
    status: 'resolved',
    rating: 5,
    thread: [
      'Can the same order come every second Monday?',
      'Done. The first one arrives next Monday.',
    ],
  },
  {
    ageInHours: 301 * 24,
    subject: 'Mop heads do not fit the handles',
    status: 'resolved',
    rating: 3,
    thread: [
      'The new mop heads have a different thread.',
      'The maker changed it. Adapters are on their way.',
    ],
  },
  {
    ageInHours: 262 * 24,
    subject: 'Change our delivery window',
    status: 'resolved',
    rating: 4,
    thread: ['Mornings no longer work for us.', 'You are now on the afternoon route.'],
  },
  {
    ageInHours: 224 * 24,
    subject: 'Price list for next quarter',
    status: 'resolved',
    rating: 5,
    thread: [
      'Could you send the new prices?',
      'I have asked your account manager to send them today.',
    ],
  },
  {
    ageInHours: 187 * 24,
    subject: 'Two drums leaked in transit',
    status: 'resolved',
    rating: 4,
    thread: [
      'Two drums of degreaser arrived leaking.',
      'We collect them tomorrow and bring new ones.',
    ],
  },
  {
    ageInHours: 149 * 24,
    subject: 'Assembly guide for the workbench',
    status: 'resolved',
    rating: 5,
    thread: ['The guide was not in the box.', 'A printed copy goes out with today’s post.'],
  },
  {
    ageInHours: 112 * 24,
    subject: 'Pay by bank transfer',
    status: 'resolved',
    rating: 4,
    thread: ['Can we stop paying by card?', 'Yes. Our bank details are on your next invoice.'],
  },
  {
    ageInHours: 76 * 24,
    subject: 'Load rating of the pallet racks',
    status: 'resolved',
    rating: 5,
    thread: ['How much can one beam level carry?', 'Up to 4,000 lb, evenly spread.'],
  },
  {
    ageInHours: 48 * 24,
    subject: 'Reorder last year’s ice melt',
    status: 'resolved',
    rating: 5,
    thread: ['We need the same ice melt as last winter.', 'Twenty bags are booked for Friday.'],
  },
];
