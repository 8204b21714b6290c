export { PostCard } from './components/PostCard';
export { type CommunityRoutes, communityScreens } from './routes';
export { CommunityScreen } from './screens/CommunityScreen';
export { ANSWER_NAMES } from './services/boards';
export { startCommunityListeners } from './services/communityListeners';
export { communityReducers } from './services/communitySlice';
