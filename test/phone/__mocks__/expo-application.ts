export const applicationId = 'org.durus.app';
