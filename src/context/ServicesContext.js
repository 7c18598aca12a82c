import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

export const useServices = () => {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
};
