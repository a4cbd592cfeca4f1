export { WhenLoaded } from '@/components/state';
