const METRICS_BY_KEY = {
  leadCount: { label: 'Leads', format: 'count' },
  openLeadCount: { label: 'In progress', format: 'count' },
  disqualifiedCount: { label: 'Disqualified', format: 'count' },
  convertedCount: { label: 'Converted', format: 'count' },
  conversionRate: { label: 'Conversion', format: 'rate' },

  enteredCount: { label: 'Entered', format: 'count' },
  advancedCount: { label: 'Moved on', format: 'count' },
  averageStageSeconds: { label: 'Time in stage', format: 'duration' },
  targetAmount: { label: 'Target', format: 'amount' },
  targetProgress: { label: 'Progress', format: 'rate' },

  wonCount: { label: 'Won', format: 'count' },
  lostCount: { label: 'Lost', format: 'count' },
  winRate: { label: 'Win rate', format: 'rate' },
  wonAmount: { label: 'Won value', format: 'amount' },
  lostAmount: { label: 'Lost value', format: 'amount' },
  callCount: { label: 'Calls', format: 'count' },
  connectedCount: { label: 'Connected', format: 'count' },
  voicemailCount: { label: 'Voicemail', format: 'count' },
  noAnswerCount: { label: 'No answer', format: 'count' },
  wrongNumberCount: { label: 'Wrong number', format: 'count' },
  noOutcomeCount: { label: 'No outcome', format: 'count' },

  resolvedCount: { label: 'Resolved', format: 'count' },
  averageResolutionSeconds: { label: 'Average time', format: 'duration' },
  medianResolutionSeconds: { label: 'Median time', format: 'duration' },
  averageFirstResponseSeconds: { label: 'First reply', format: 'duration' },
  onTimeRate: { label: 'On time', format: 'rate' },
  firstReplyOnTimeRate: { label: 'Replied on time', format: 'rate' },
  backlogCount: { label: 'Backlog', format: 'count' },
  satisfactionRate: { label: 'Satisfied', format: 'rate' },

  sentCount: { label: 'Sent', format: 'count' },
  deliveredCount: { label: 'Delivered', format: 'count' },
  openRate: { label: 'Open rate (est.)', format: 'rate' },
  clickRate: { label: 'Click rate', format: 'rate' },
  unsubscribedCount: { label: 'Unsubscribed', format: 'count' },
};

export function getMetric(key) {
  return { key, ...METRICS_BY_KEY[key] };
}
