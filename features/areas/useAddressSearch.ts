import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';

import type {GeocodeResult} from '../../src/api/generated';
import {useDebouncedValue} from '../../src/hooks/useDebouncedValue';
import {useServices} from '../../src/services/ServicesContext';
import {useGeocodeQuery} from './areasApi';

const MIN_AUTOCOMPLETE_LENGTH = 2;

export interface AddressSearch {
  /** `requiresSubmit`: the provider forbids autocomplete, so the user must call `submit`. */
  status: 'idle' | 'searching' | 'requiresSubmit' | 'done' | 'unavailable';
  results: GeocodeResult[];
  /** Searches at once. Also repeats a failed search. */
  submit(): void;
}

/** Searches as `input` changes, and never returns the results of an earlier input. */
export function useAddressSearch(input: string): AddressSearch {
  const {device} = useServices();
  const text = input.trim();
  const [submittedText, setSubmittedText] = useState<string>();
  const isSubmitted = text !== '' && text === submittedText;
  const isSettled = useDebouncedValue(text) === text || isSubmitted;
  const isIdle = text.length < MIN_AUTOCOMPLETE_LENGTH && !isSubmitted;
  const {currentData, isError, isFetching, refetch} = useGeocodeQuery(
    isIdle || !isSettled
      ? skipToken
      : {text, isSubmitted, locale: device.getLocale()},
  );

  function getStatus(): AddressSearch['status'] {
    if (isIdle) {
      return 'idle';
    }
    if (isError && !isFetching) {
      return 'unavailable';
    }
    if (!currentData) {
      return 'searching';
    }
    return currentData.requiresSubmit ? 'requiresSubmit' : 'done';
  }

  return {
    status: getStatus(),
    results: currentData?.results ?? [],
    submit: () => (isSubmitted && isError ? refetch() : setSubmittedText(text)),
  };
}
