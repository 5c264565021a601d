export { PositionFields, typedPosition, withPosition, type TypedPosition } from './PositionFields';
export { t as placeText } from './texts';
