// For the refusals' Turkish, which is needed even where no text is asked for.
import './texts';

export { PositionFields, typedPosition, withPosition, type TypedPosition } from './PositionFields';
export { t as placeText } from './texts';
