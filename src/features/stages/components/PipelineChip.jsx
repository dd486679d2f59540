import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../design-system';
import { usePipelines } from '../hooks';
import { listPipelineOptions } from '../stagePresentation';

/** Renders nothing in a workspace with one pipeline. `isOptional` adds "All pipelines". */
export function PipelineChip({ value, onChange, isOptional = false }) {
  const { t } = useTranslation('stages');
  const pipelines = usePipelines();

  if (pipelines.length < 2) {
    return null;
  }
  return (
    <FilterChip
      label={t(value ? 'pipeline' : 'pipelines.all')}
      anyLabel={isOptional ? t('pipelines.all') : undefined}
      options={listPipelineOptions(pipelines)}
      value={value}
      onChange={onChange}
    />
  );
}
