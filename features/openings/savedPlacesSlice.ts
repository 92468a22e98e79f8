import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod';

import {zAreaDistance, zFeedItem} from '../../src/api/generated/zod.gen';
import {membershipEnded} from '../sync/actions';
import {feedItemsReplaced} from './feedSlice';

/** A complete copy, so that it outlives the feed item and the area. */
export const zSavedPlace = zFeedItem.extend({
  /** Null for a place from the area overview, which has no opening. */
  eventId: zFeedItem.shape.eventId.nullable(),
  areas: z.array(zAreaDistance.extend({name: z.string()})),
});

export type SavedPlace = z.infer<typeof zSavedPlace>;

function omitPlace(saved: SavedPlace[], placeId: string): SavedPlace[] {
  return saved.filter(({place}) => place.id !== placeId);
}

/** Bookmarks, most recently saved first. They never leave the device. */
export const savedPlacesSlice = createSlice({
  name: 'savedPlaces',
  initialState: [] as SavedPlace[],
  reducers: {
    placeSaved: {
      // Parsing strips the distance from the user, which must not be persisted.
      prepare: (entry: SavedPlace) => ({payload: zSavedPlace.parse(entry)}),
      reducer: (saved, {payload}: PayloadAction<SavedPlace>) => [
        payload,
        ...omitPlace(saved, payload.place.id),
      ],
    },
    placeUnsaved: (saved, {payload: placeId}: PayloadAction<string>) =>
      omitPlace(saved, placeId),
  },
  extraReducers: builder =>
    builder
      .addCase(feedItemsReplaced, (saved, {payload}) => {
        const items = new Map(payload.items.map(item => [item.eventId, item]));
        original(saved)?.forEach((copy, index) => {
          const item = copy.eventId && items.get(copy.eventId);
          if (item) {
            const {state, debutAt, place} = item;
            Object.assign(saved[index], {state, debutAt, place});
          }
        });
      })
      .addCase(membershipEnded, (saved, {payload: reason}) =>
        reason === 'credentials_missing' ? saved : [],
      ),
  selectors: {
    selectSavedPlaces: saved => saved,
    selectIsPlaceSaved: (saved, placeId: string) =>
      saved.some(({place}) => place.id === placeId),
  },
});

export const {placeSaved, placeUnsaved} = savedPlacesSlice.actions;
export const {selectSavedPlaces, selectIsPlaceSaved} =
  savedPlacesSlice.selectors;
