export { PlaceEntryScreen as default } from '@/components/places/PlaceEntryScreen';
