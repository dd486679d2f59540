const WON = { status: 'won' };
const LOST_ON_PRICE = { status: 'lost', lostReason: 'Price' };
const LOST_TO_COMPETITOR = { status: 'lost', lostReason: 'Chose a competitor' };

/** One for each converted lead, newest first. With `isQuiet`, it has no follow-up. */
export const OPPORTUNITIES = [
  { title: 'Warehouse fit-out', amount: 42000, stageIndex: 2, closeInDays: -3 },
  { title: 'Cold storage shelving', amount: 24000, stageIndex: 3, outcome: WON },
  { title: 'Annual supply contract', amount: 36500, stageIndex: 2, closeInDays: 14 },
  { title: 'Front desk furniture', amount: 17000, stageIndex: 3, outcome: WON },
  { title: 'Starter kits', amount: 18200, stageIndex: 1, closeInDays: 21 },
  { title: 'Linen refresh', amount: 15900, stageIndex: 3, closeInDays: 6 },
  { title: 'Safety equipment', amount: 7800, stageIndex: 2, outcome: LOST_ON_PRICE },
  { title: 'Workshop tooling', amount: 12400, stageIndex: 0, closeInDays: 48, isQuiet: true },
  { title: 'Packaging renewal', amount: 9600, stageIndex: 1, closeInDays: 30 },
  { title: 'Staff uniforms', amount: 5400, stageIndex: 0, closeInDays: 62, isQuiet: true },
  { title: 'Second site opening', amount: 31000, stageIndex: 0, closeInDays: 85 },
  { title: 'Cleaning supplies', amount: 8900, stageIndex: 1, outcome: WON },
  { title: 'Kitchen equipment', amount: 27500, stageIndex: 3, closeInDays: 18 },
  { title: 'Loading dock upgrade', amount: 21800, stageIndex: 1, outcome: LOST_TO_COMPETITOR },
  { title: 'Display shelving', amount: 14300, stageIndex: 2, closeInDays: 35 },
  { title: 'Delivery crates', amount: 11200, stageIndex: 1, closeInDays: 70, isQuiet: true },
  { title: 'Lighting retrofit', amount: 19700, stageIndex: 0, closeInDays: 125 },
  { title: 'Office refurbishment', amount: 28500, stageIndex: 3, outcome: WON },
  { title: 'Hangar storage racks', amount: 25400, stageIndex: 2, closeInDays: 24 },
  { title: 'Walk-in freezer shelving', amount: 22700, stageIndex: 3, outcome: WON },
  { title: 'Three-site paper contract', amount: 35200, stageIndex: 2, closeInDays: 41 },
  { title: 'Waiting room seating', amount: 15700, stageIndex: 3, outcome: WON },
  { title: 'Onboarding tool sets', amount: 16900, stageIndex: 1, closeInDays: 49 },
  { title: 'Assembly line workbenches', amount: 33300, stageIndex: 3, closeInDays: 12 },
  { title: 'Spill response stations', amount: 6500, stageIndex: 2, outcome: LOST_ON_PRICE },
  { title: 'Pallet jack fleet', amount: 11100, stageIndex: 0, closeInDays: 76 },
  { title: 'Shipping label program', amount: 8300, stageIndex: 1, closeInDays: 58 },
  { title: 'Summer crew workwear', amount: 4100, stageIndex: 0, closeInDays: 90 },
  { title: 'Bangor branch opening', amount: 29700, stageIndex: 0, closeInDays: 113 },
  { title: 'Floor care standing order', amount: 7600, stageIndex: 1, outcome: WON },
  { title: 'Dish room overhaul', amount: 26200, stageIndex: 3, closeInDays: 46 },
  { title: 'Mezzanine storage deck', amount: 20500, stageIndex: 1, outcome: LOST_TO_COMPETITOR },
  { title: 'Showroom fixtures', amount: 13000, stageIndex: 2, closeInDays: 63 },
  { title: 'Returnable tote pool', amount: 9900, stageIndex: 1, closeInDays: 98 },
  { title: 'Yard floodlights', amount: 18400, stageIndex: 0, closeInDays: 153 },
  { title: 'Training room furniture', amount: 27200, stageIndex: 3, outcome: WON },
  { title: 'Distribution center racking', amount: 39400, stageIndex: 2, closeInDays: 53 },
];

export const FOLLOW_UPS = [
  {
    note: 'They want delivery in two phases. Finance signs off on anything over $10,000.',
    nextStep: 'Agree delivery dates',
  },
  { note: 'Sent samples. The operations lead is on our side.', nextStep: 'Ask about the samples' },
  {
    note: 'Asked for a 5% discount in return for a two-year term.',
    nextStep: 'Price a two-year term',
  },
  { note: 'Their board meets at the end of the month.', nextStep: 'Call for a decision' },
  { note: 'The floor plan they sent is out of date.', nextStep: 'Measure the site' },
];
