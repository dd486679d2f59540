import ImagePlus from 'lucide-react-native/icons/image-plus';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListItem } from '../../design-system';
import { listElements } from './markdownElements';

const MAX_LISTED_ELEMENT_COUNT = 4;

/** Lists the links, buttons and images of `text` that have no address yet. */
export function IncompleteElements({ text, onEdit }) {
  const { t } = useTranslation();
  const elements = listElements(text).filter(({ url }) => !url);
  if (elements.length === 0) {
    return null;
  }

  return (
    <ListGroup>
      {elements
        .slice(0, MAX_LISTED_ELEMENT_COUNT)
        .map((element) =>
          element.kind === 'image' ? (
            <ListItem
              key={element.start}
              icon={ImagePlus}
              title={t('markdown.incomplete.image')}
              description={t('markdown.optionalImage')}
              onPress={() => onEdit({ ...element, label: '' })}
            />
          ) : (
            <ListItem
              key={element.start}
              icon={Unlink}
              tone="warning"
              title={t(`markdown.incomplete.${element.kind}`)}
              description={element.label}
              onPress={() => onEdit(element)}
            />
          ),
        )}
    </ListGroup>
  );
}
