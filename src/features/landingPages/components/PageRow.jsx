import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import * as ROUTES from '../../../core/routes';
import { Card, Column, Divider, Row, SyncMarker, Typography } from '../../../design-system';
import { VisitMetrics } from '../../campaigns/components/VisitMetrics';
import { PageStatePill } from './PageStatePill';

export const PageRow = memo(function PageRow({ page }) {
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate(ROUTES.LANDING_PAGE_DETAIL, { id: page.id })}>
      <Row align="flex-start">
        <Column fill gap="xxs">
          <Typography variant="bodyStrong" numberOfLines={2}>
            {page.title}
          </Typography>
          <Typography variant="caption" color="textTertiary" numberOfLines={1}>
            {`/${page.slug}`}
          </Typography>
        </Column>
        <Column gap="xs">
          <PageStatePill page={page} />
          <SyncMarker record={page} />
        </Column>
      </Row>
      <Divider />
      <VisitMetrics totals={page} />
    </Card>
  );
});
