export { default } from '../../../common/notFound';
