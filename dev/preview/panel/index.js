import {createRoot} from 'react-dom/client';
import Panel from './Panel.js';

createRoot(document.getElementById('root')).render(<Panel />);
