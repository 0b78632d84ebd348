// A chunk of its own: Reanimated is larger than all the calculators, and only the saved list needs it.
export { GestureHandlerRootView } from 'react-native-gesture-handler';
export { default as Swipeable } from 'react-native-gesture-handler/ReanimatedSwipeable';
