import {pickDocument} from './documentPicker';
import {createThumbnail} from './images';
import {pickMedia} from './mediaPicker';

export const pickers = {createThumbnail, pickDocument, pickMedia};
