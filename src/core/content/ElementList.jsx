import ImagePlus from 'lucide-react-native/icons/image-plus';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, ListGroup, ListItem } from '../../design-system';
import { FORM_ANCHOR, listElements } from './markdownElements';
import { PublicImage } from './PublicImage';

const MAX_INCOMPLETE_ROW_COUNT = 4;
const MAX_COMPLETE_ROW_COUNT = 8;

function IncompleteElementRow({ element, onEdit }) {
  const { t } = useTranslation();

  return element.kind === 'image' ? (
    <ListItem
      icon={ImagePlus}
      title={t('markdown.incomplete.image')}
      description={t('markdown.optionalImage')}
      onPress={() => onEdit({ ...element, label: '' })}
    />
  ) : (
    <ListItem
      icon={Unlink}
      tone="warning"
      title={t(`markdown.incomplete.${element.kind}`)}
      description={element.label}
      onPress={() => onEdit(element)}
    />
  );
}

function CompleteElementRow({ element, onEdit, onRemove }) {
  const { t } = useTranslation();
  const { kind, label, url } = element;
  const title = label || t(`markdown.${kind}`);
  const rowProps = {
    title,
    onPress: () => onEdit(element),
    control: (
      <IconButton
        icon={Trash}
        iconSize={18}
        color="textTertiary"
        label={t('actions.remove', { name: title })}
        onPress={() => onRemove(element)}
      />
    ),
  };

  return kind === 'image' ? (
    <ListItem
      {...rowProps}
      leading={<PublicImage url={url} resizeMode="cover" style={styles.thumbnail} />}
      description={t('markdown.changeImage')}
    />
  ) : (
    <ListItem
      {...rowProps}
      icon={MousePointerClick}
      details={[url === FORM_ANCHOR ? t('markdown.pageForm') : url]}
    />
  );
}

/** Lists the elements of `text` that have no address yet, then its other images and buttons. */
export function ElementList({ text, onEdit, onRemove }) {
  const elements = listElements(text);
  const incompleteElements = elements.filter(({ url }) => !url);
  const completeElements = elements.filter(({ kind, url }) => url && kind !== 'link');
  if (incompleteElements.length + completeElements.length === 0) {
    return null;
  }

  return (
    <ListGroup>
      {incompleteElements.slice(0, MAX_INCOMPLETE_ROW_COUNT).map((element) => (
        <IncompleteElementRow key={element.start} element={element} onEdit={onEdit} />
      ))}
      {completeElements.slice(0, MAX_COMPLETE_ROW_COUNT).map((element, index) => (
        // Typing changes `start`, so as a key it would reload the thumbnail on each keystroke.
        <CompleteElementRow key={index} element={element} onEdit={onEdit} onRemove={onRemove} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, aspectRatio: 1 },
});
