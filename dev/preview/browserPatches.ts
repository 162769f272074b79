import {TextInput} from 'react-native';

// BottomSheetTextInput calls this method on blur, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// Unlike a phone, a browser scrolls an `overflow: hidden` view to reveal a focused element, which displaces an opening sheet.
document.addEventListener(
  'scroll',
  ({target}) => {
    if (
      target instanceof HTMLDivElement &&
      getComputedStyle(target).overflow === 'hidden'
    ) {
      target.scrollTop = 0;
    }
  },
  {capture: true},
);
