// For the refusals' Turkish, which is needed even where no text is asked for.
import './texts';

export { Rating, Stars } from './Rating';
export { ReviewCard } from './ReviewCard';
export { ReviewFields, StarsField } from './StarsField';
export { reviewText } from './texts';
