import { SHOP_THEME_IDS } from '../../domain/rewards/catalog.js';
import { api } from '../api.js';

export const REWARD_TAGS = ['Tasks', 'Offers', 'Coins', 'Shop', 'Orders', 'Pet'];

/** A newer server can sell a theme whose colours this version of the app does not have. */
function removeUnknownThemes({ items }) {
  return { items: items.filter(({ themeId }) => themeId === null || SHOP_THEME_IDS.includes(themeId)) };
}

export const rewardsApi = api.enhanceEndpoints({ addTagTypes: REWARD_TAGS }).injectEndpoints({
  endpoints: (build) => ({
    getTasks: build.query({ query: () => ({ url: '/tasks' }), providesTags: ['Tasks'] }),
    getReferral: build.query({ query: () => ({ url: '/referral' }), providesTags: ['Tasks'] }),
    getOffers: build.query({ query: () => ({ url: '/offers' }), providesTags: ['Offers'] }),
    getShop: build.query({
      query: () => ({ url: '/shop' }),
      transformResponse: removeUnknownThemes,
      providesTags: ['Shop'],
    }),
    getOrders: build.query({ query: () => ({ url: '/orders' }), providesTags: ['Orders'] }),
    getPet: build.query({ query: () => ({ url: '/pet' }), providesTags: ['Pet'] }),
    getExtraDraws: build.query({ query: () => ({ url: '/extra-draws' }) }),
    getExtraWins: build.query({ query: () => ({ url: '/extra-wins' }), providesTags: ['Coins'] }),
    getLedger: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor ?? undefined },
      query: ({ pageParam }) => ({ url: '/coins/ledger', params: { before: pageParam } }),
      providesTags: ['Coins'],
    }),
  }),
});

export const { getExtraDraws, getExtraWins, getLedger, getOffers, getOrders, getPet, getReferral, getShop, getTasks } =
  rewardsApi.endpoints;
