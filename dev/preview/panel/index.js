import { createRoot } from 'react-dom/client';
import { Preview } from './Preview.js';

createRoot(document.getElementById('root')).render(<Preview />);
