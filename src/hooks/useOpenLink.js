import { useSnackbar } from '../components';
import { useServices } from '../services/ServicesContext';

/** Returns `openLink(url)`. When no app takes `url`, the message gives its address or number. */
export function useOpenLink() {
  const { links } = useServices();
  const showSnackbar = useSnackbar();
  return url =>
    links
      .open(url)
      .catch(() =>
        showSnackbar(`No app on this phone can open ${url.replace(/^(mailto|tel):/, '')}.`),
      );
}
