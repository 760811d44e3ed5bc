export { ExerciseScreen as default } from '@/components/study/CheckScreen';
