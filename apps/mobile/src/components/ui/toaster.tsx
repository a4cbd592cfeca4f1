export { Toaster, toast } from 'sonner-native';
