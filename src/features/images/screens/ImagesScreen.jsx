import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { EmptyState, RecordList, Screen } from '../../../design-system';
import { ImageRow } from '../components/ImageRow';
import { useImageDeletion, useImageList } from '../hooks';

export function ImagesScreen() {
  const { t } = useTranslation('images');
  const list = useImageList();
  const confirmAndDelete = useImageDeletion(list.refresh);

  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <RecordList
        list={list}
        emptyState={
          <EmptyState icon={Images} title={t('emptyTitle')} message={t('emptyMessage')} />
        }
        renderItem={({ item }) => <ImageRow image={item} onDelete={confirmAndDelete} />}
      />
    </Screen>
  );
}
