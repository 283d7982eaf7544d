import { useSelector } from 'react-redux';
import { useRuntime } from '../context/RuntimeContext';

export const useFormatters = () => useSelector(useRuntime().selectFormatters);
