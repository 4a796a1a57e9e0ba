const headUrls = import.meta.glob('./heads/*.jpg', {
  eager: true,
  import: 'default',
});

export function getHeadUrl(zone, density) {
  return headUrls[`./heads/${zone}-${density}.jpg`];
}
