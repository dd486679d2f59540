import { addMonths } from 'date-fns/addMonths';

export const DEV_PLAN_LIMITS = {
  free: { members: 15, storageMb: 1024, monthlyCampaignMails: 5000 },
  team: { members: 50, storageMb: 25_600, monthlyCampaignMails: 50_000 },
  business: { storageMb: 256_000, monthlyCampaignMails: 500_000 },
};

/** Accepts the unsigned receipts of the app's FakeBilling. */
export const fakeStore = {
  verifyReceipt({ signedData }) {
    const now = new Date();
    return {
      ...JSON.parse(signedData),
      expiresAt: addMonths(now, 1),
      canRenew: true,
      purchasedAt: now,
      reportedAt: now,
    };
  },
  verifyNotification: () => null,
};
