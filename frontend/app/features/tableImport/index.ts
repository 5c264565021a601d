// For the refusals' Turkish, which is needed even where no text is asked for.
import './texts';

export { ImportScreen } from './ImportScreen';
