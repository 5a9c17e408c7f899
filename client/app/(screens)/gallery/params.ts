export type GalleryParams = {
  Gallery: undefined;
};
