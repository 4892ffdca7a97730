import { answerParent } from '../child-process';
import { backUp } from './back-up';

answerParent(backUp);
