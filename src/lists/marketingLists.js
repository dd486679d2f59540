import { createRecordSearch } from '../utils/search';
import { buildBooleanFilter, buildEqualityFilters } from './filters';

export const campaignList = { filters: buildEqualityFilters('state') };

export const suppressionList = {
  filters: { ...buildEqualityFilters('reason'), q: createRecordSearch(['email']) },
};

export const landingPageList = {
  filters: { ...buildEqualityFilters('slug'), published: buildBooleanFilter('published') },
};

export const socialPostList = { filters: buildEqualityFilters('status') };
