// On a phone, a covered screen keeps its layout, and so its place.
export { FlashList as PlaceKeepingList } from '@shopify/flash-list';
