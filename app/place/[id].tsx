export { PlaceEditScreen as default } from '@/components/places/PlaceEntryScreen';
