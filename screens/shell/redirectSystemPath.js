import { openRoute } from '../../components/navigation.js';

/** expo-router passes each link from outside the app, such as a widget's, as `path`, and opens the result if any. */
export function redirectSystemPath({ path, initial }) {
  if (initial) return path;
  openRoute(path.replace(/^[^/]+:\/*/, '/'));
  return null;
}
