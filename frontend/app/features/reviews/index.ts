export { Rating, Stars } from './Rating';
export { ReviewCard } from './ReviewCard';
export { ReviewFields, StarsField } from './StarsField';
export { reviewText } from './texts';
