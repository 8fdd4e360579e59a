// A page can't lower other apps' music.
export { utter as say } from './utter';
