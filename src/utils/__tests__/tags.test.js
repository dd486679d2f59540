import { listTagsByUsage } from '../tags';

test('lists each tag once, most used first', () => {
  const records = [{ tags: ['trial', 'VIP'] }, { tags: ['vip'] }];

  expect(listTagsByUsage(records)).toEqual(['VIP', 'trial']);
});
