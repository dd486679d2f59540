import { useTranslation } from 'react-i18next';
import { ListGroup, ListItem, SectionTitle } from '../../design-system';
import { useDetailEntries } from './hooks';

const MAX_ITEM_COUNT_PER_SOURCE = 3;

function BriefingList({ items }) {
  const { t } = useTranslation();

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('briefing')} />
      <ListGroup>
        {items.map(({ key, ...itemProps }) => (
          <ListItem key={key} {...itemProps} />
        ))}
      </ListGroup>
    </>
  );
}

/** A hook cannot run in a loop, so each source has a component that passes its items on. */
function ItemCollector({ sources, record, previousItems }) {
  const [{ useItems }, ...otherSources] = sources;
  const items = [...previousItems, ...useItems(record).slice(0, MAX_ITEM_COUNT_PER_SOURCE)];

  if (otherSources.length === 0) {
    return <BriefingList items={items} />;
  }
  return <ItemCollector sources={otherSources} record={record} previousItems={items} />;
}

/** "Know before you go": the items of the manifests' `briefingSources`, or nothing without any. */
export function Briefing({ parentType, record }) {
  const sources = useDetailEntries('briefingSources', parentType, record).sort(
    (first, second) => first.order - second.order,
  );
  // Other sources call other hooks, so they need new components.
  const sourcesKey = sources.map(({ key }) => key).join();

  if (sources.length === 0) {
    return null;
  }
  return <ItemCollector key={sourcesKey} sources={sources} record={record} previousItems={[]} />;
}
