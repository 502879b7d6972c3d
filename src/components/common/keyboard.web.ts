import {
  type KeyboardEvent as ReactKeyboardEvent,
  type RefObject,
  useEffect,
  useEffectEvent,
} from 'react';
import type { FocusEvent, View } from 'react-native';

const SLIDER_STEPS_DB: Record<string, number> = {
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
  PageUp: 6,
  PageDown: -6,
};

const RADIO_STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowRight: 1,
  ArrowUp: -1,
  ArrowLeft: -1,
};

const FOCUSABLE_SELECTOR = 'button:enabled, input, [tabindex="0"]';

/** Works inside a shadow root too, where `document.activeElement` is the root's host. */
function getFocusedElement(element: HTMLElement) {
  return (element.getRootNode() as Document | ShadowRoot).activeElement as HTMLElement | null;
}

/** Moves the focus by `step` among the elements of `container` that match `selector`, wrapping. */
function moveFocus(container: HTMLElement, selector: string, step: number) {
  const elements = [...container.querySelectorAll<HTMLElement>(selector)];
  const index = elements.findIndex(element => element === getFocusedElement(container));
  elements.at(Math.max(index + step, -1) % elements.length)?.focus();
}

/** Space selects. Arrows only move the focus, because selecting changes the sound or the device. */
export function getRadioKeyboardProps(onSelect: () => void): object {
  return {
    onKeyDown(event: ReactKeyboardEvent<HTMLElement>) {
      const step = RADIO_STEPS[event.key];
      const group = event.currentTarget.closest<HTMLElement>('[role="radiogroup"]');
      if (event.key === ' ') {
        event.preventDefault();
        onSelect();
      } else if (step && group) {
        event.preventDefault();
        moveFocus(group, '[role="radio"]', step);
      }
    },
  };
}

export function getSliderKeyboardProps(onStep: (stepDb: number) => void): object {
  return {
    tabIndex: 0,
    onKeyDown(event: ReactKeyboardEvent) {
      const stepDb = SLIDER_STEPS_DB[event.key];
      if (stepDb) {
        event.preventDefault();
        onStep(event.shiftKey ? stepDb / 10 : stepDb);
      }
    },
  };
}

/**
 * `selectFocusedText` replaces react-native-web's `selectTextOnFocus`, which does nothing in a
 * shadow root and elsewhere can select, and so lose, the first character typed.
 */
export const SELECTS_TEXT_NATIVELY = false;

export function selectFocusedText(event: FocusEvent): void {
  const input = event.target as unknown as HTMLInputElement;
  const initialText = input.value;
  input.select();
  // A click places its caret after the focus event.
  setTimeout(
    () => getFocusedElement(input) === input && input.value === initialText && input.select(),
  );
}

/** Keeps the focus in a dialog, closes it on Escape, and returns the focus afterwards. */
export function useDialogKeyboard(dialogRef: RefObject<View | null>, onClose: () => void): void {
  const closeDialog = useEffectEvent(onClose);

  useEffect(() => {
    const dialog = dialogRef.current as unknown as HTMLElement;
    const opener = getFocusedElement(dialog);

    function handleKeyDown(event: KeyboardEvent) {
      // In a text field, Escape cancels that field's edit and no more.
      if (event.key === 'Escape' && !(event.target instanceof HTMLInputElement)) {
        closeDialog();
      } else if (event.key === 'Tab') {
        event.preventDefault();
        moveFocus(dialog, FOCUSABLE_SELECTOR, event.shiftKey ? -1 : 1);
      }
    }

    // A control that is blurred or removed leaves the focus on the body, outside the dialog.
    function reclaimFocus() {
      if (document.activeElement === document.body) {
        dialog.focus({ preventScroll: true });
      }
    }

    const listeners = new AbortController();
    const { signal } = listeners;
    const observer = new MutationObserver(reclaimFocus);
    observer.observe(dialog, { childList: true, subtree: true });
    dialog.addEventListener('focusout', () => setTimeout(reclaimFocus), { signal });
    dialog.addEventListener('keydown', handleKeyDown, { signal });
    dialog.tabIndex = -1;
    dialog.style.outline = 'none';
    dialog.focus({ preventScroll: true });

    return () => {
      observer.disconnect();
      listeners.abort();
      opener?.focus({ preventScroll: true });
    };
  }, [dialogRef]);
}
