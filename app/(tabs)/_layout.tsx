export { TabNavigator as default } from '@/components/shell/root';
