const PROBABILITY_BY_CLOSED_STATUS = { won: 100, lost: 0 };

/** A cached `opportunity.probability` is outdated after an edit of its stage, so it is not used. */
export function getProbability({ status, stageId }, stages) {
  return (
    PROBABILITY_BY_CLOSED_STATUS[status] ??
    stages.find(({ id }) => id === stageId)?.probability ??
    0
  );
}

function convertCentsToAmount(cents) {
  return (Math.round(cents) / 100).toFixed(2);
}

/**
 * Sums integers and rounds once, as the server does.
 * @returns {import('../../api/schema').components['schemas']['PipelineTotal']}
 */
export function sumOpportunities(opportunities, stages) {
  let totalCents = 0;
  let weightedCentPercents = 0;

  for (const opportunity of opportunities) {
    const cents = Math.round(opportunity.amount * 100);
    totalCents += cents;
    weightedCentPercents += cents * getProbability(opportunity, stages);
  }

  return {
    count: opportunities.length,
    amount: convertCentsToAmount(totalCents),
    weightedAmount: convertCentsToAmount(weightedCentPercents / 100),
  };
}

/** Returns the totals of `opportunities` in the shape of `GET /pipeline`. */
export function summarizePipeline(opportunities, stages) {
  const listByStatus = (status) =>
    opportunities.filter((opportunity) => opportunity.status === status);
  const openOpportunities = listByStatus('open');

  return {
    stages: stages.map(({ id }) => ({
      stageId: id,
      ...sumOpportunities(
        openOpportunities.filter(({ stageId }) => stageId === id),
        stages,
      ),
    })),
    open: sumOpportunities(openOpportunities, stages),
    won: sumOpportunities(listByStatus('won'), stages),
    lost: sumOpportunities(listByStatus('lost'), stages),
  };
}
