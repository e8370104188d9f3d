import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import type { QuantityKey } from '@/domain/quantities';
import { PRODUCER_CODE_LENGTH, validateProducerCode } from '@/domain/validation';
import { useIsOnline } from '@/hooks/useIsOnline';

type CodeError = 'CODE_INCOMPLETE' | 'CODE_INVALID' | 'REPEAT_INCOMPLETE' | 'MISMATCH';

interface CodeState {
  /** The code, followed by its repetition when it is typed twice. */
  digits: string;
  error: CodeError | null;
}

const INITIAL_STATE: CodeState = { digits: '', error: null };

export interface CodeEntry {
  /** Digits typed in the current pass. The digits themselves never reach a view. */
  digitCount: number;
  isTypedTwice: boolean;
  isRepeating: boolean;
  error: CodeError | null;
  pressKey(key: QuantityKey): void;
  /** Returns the code, or null after setting `error` when it is incomplete. */
  readCode(): string | null;
}

function applyKey(state: CodeState, key: QuantityKey, requiredLength: number): CodeState {
  if (key === 'backspace') return { digits: state.digits.slice(0, -1), error: null };
  if (state.digits.length >= requiredLength) return state;
  const digits = state.digits + key;
  const code = digits.slice(0, PRODUCER_CODE_LENGTH);
  const repetition = digits.slice(PRODUCER_CODE_LENGTH);
  if (validateProducerCode(code) === 'CODE_INVALID') return { digits: '', error: 'CODE_INVALID' };
  if (repetition.length === PRODUCER_CODE_LENGTH && repetition !== code) {
    return { digits: '', error: 'MISMATCH' };
  }
  return { digits, error: null };
}

/** Offline, a typo would only show hours later, so the code is typed twice. */
export function useCodeEntry(): CodeEntry {
  const isTypedTwice = !useIsOnline();
  const [state, setState] = useState(INITIAL_STATE);
  const requiredLength = (isTypedTwice ? 2 : 1) * PRODUCER_CODE_LENGTH;
  const digits = state.digits.slice(0, requiredLength);
  const isRepeating = isTypedTwice && digits.length >= PRODUCER_CODE_LENGTH;

  // Whoever navigates back to the screen finds it empty.
  useFocusEffect(useCallback(() => () => setState(INITIAL_STATE), []));

  const pressKey = useCallback(
    (key: QuantityKey) => {
      // The keyboard of the name field covers the lower keys.
      Keyboard.dismiss();
      setState((current) =>
        applyKey(
          { ...current, digits: current.digits.slice(0, requiredLength) },
          key,
          requiredLength,
        ),
      );
    },
    [requiredLength],
  );

  function readCode(): string | null {
    if (digits.length === requiredLength) return digits.slice(0, PRODUCER_CODE_LENGTH);
    setState({ digits, error: isRepeating ? 'REPEAT_INCOMPLETE' : 'CODE_INCOMPLETE' });
    return null;
  }

  return {
    digitCount: digits.length - (isRepeating ? PRODUCER_CODE_LENGTH : 0),
    isTypedTwice,
    isRepeating,
    error: state.error,
    pressKey,
    readCode,
  };
}
