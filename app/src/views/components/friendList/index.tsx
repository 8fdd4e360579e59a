export function FriendList(): null {
  return null;
}
