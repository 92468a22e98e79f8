import type {ThunkContext} from '../../redux/store';
import {
  type BillingFailure,
  getBillingFailure,
} from '../../src/services/billing';
import type {PlanOffer} from '../../src/services/types';
import {api} from '../sync/api';

interface PlanOffers {
  offers: PlanOffer[];
  /** Why the store listed no offers. */
  failure: BillingFailure | null;
}

const plansApi = api.injectEndpoints({
  endpoints: build => ({
    getPlanOffers: build.query<PlanOffers, void>({
      queryFn: (_argument, {extra}) =>
        (extra as ThunkContext).services.billing.getPlans().then(
          offers => ({data: {offers, failure: null}}),
          error => ({data: {offers: [], failure: getBillingFailure(error)}}),
        ),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {useGetPlanOffersQuery} = plansApi;
