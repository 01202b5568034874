import { useSnackbar } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

export function useOpenLink() {
  const { links } = useServices();
  const showSnackbar = useSnackbar();
  return url => links.open(url).catch(() => showSnackbar("Couldn't open this link."));
}
