import { intersection, minBy, words } from 'es-toolkit';
import { ValidationError } from '../../../errors.js';
import { toComparableText } from '../../core/records/normalization.js';
import {
  filterFirstPipelineStages,
  filterStagesByPipelineName,
} from '../../sales/opportunities/stages.js';

// Comparing this many leading letters matches "Negotiation" with "Negotiations Started".
const STEM_LENGTH = 6;
const MIN_WORD_LENGTH = 4;

function listStems(name) {
  return words(toComparableText(name))
    .filter((word) => word.length >= MIN_WORD_LENGTH)
    .map((word) => word.slice(0, STEM_LENGTH));
}

function findByName(stages, name) {
  return (
    stages.find((stage) => toComparableText(stage.name) === toComparableText(name)) ??
    stages.find((stage) => intersection(listStems(stage.name), listStems(name)).length > 0)
  );
}

/** Chooses within the pipeline of the same name, or else within the first. */
function suggestStage(allStages, { name, probability, pipelineName }) {
  const namedStages = filterStagesByPipelineName(allStages, pipelineName);
  const stages = namedStages.length > 0 ? namedStages : filterFirstPipelineStages(allStages);
  const getProbabilityDifference = (stage) => Math.abs(stage.probability - (probability ?? 0));
  return findByName(stages, name) ?? minBy(stages, getProbabilityDifference);
}

/** Maps each open vendor stage. A previous mapping stays while its stage exists. */
export function buildStageMappings(stages, vendorStages, previousMappings) {
  const stageIds = stages.map((stage) => stage.id);

  return vendorStages
    .filter((vendorStage) => vendorStage.status === 'open')
    .map((vendorStage) => {
      const { externalId, name, pipelineName } = vendorStage;
      const previousMapping = previousMappings.find(
        (mapping) => mapping.externalId === externalId && stageIds.includes(mapping.stageId),
      );
      return {
        externalId,
        name,
        pipelineName,
        stageId: previousMapping?.stageId ?? suggestStage(stages, vendorStage).id,
        isSuggested: previousMapping?.isSuggested ?? true,
      };
    });
}

export function applyStageChoices(stages, mappings, choices) {
  for (const { externalId, stageId } of choices) {
    const isValidChoice =
      mappings.some((mapping) => mapping.externalId === externalId) &&
      stages.some((stage) => stage.id === stageId);
    if (!isValidChoice) {
      throw new ValidationError(
        'VALIDATION_FAILED',
        'stageMappings',
        `externalId "${externalId}" and stageId "${stageId}" must both name existing stages`,
      );
    }
  }

  return mappings.map((mapping) => {
    const choice = choices.find(({ externalId }) => externalId === mapping.externalId);
    return choice ? { ...mapping, stageId: choice.stageId, isSuggested: false } : mapping;
  });
}

/** Returns the vendor stage for an opportunity, within `pipelineId` when it has one. */
export function findVendorStage({ stages, vendorStages, stageMappings }, opportunity, pipelineId) {
  const { status, stageId } = opportunity;
  const candidates = vendorStages.filter((stage) => !pipelineId || stage.pipelineId === pipelineId);

  const closedStage = status !== 'open' && candidates.find((stage) => stage.status === status);
  if (closedStage) {
    return closedStage;
  }

  const mappedStages = candidates.filter(({ externalId }) =>
    stageMappings.some(
      (mapping) => mapping.externalId === externalId && mapping.stageId === stageId,
    ),
  );
  const stageName = stages.find((stage) => stage.id === stageId)?.name;
  return findByName(mappedStages, stageName) ?? mappedStages[0];
}
