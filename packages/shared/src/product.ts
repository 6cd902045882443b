export const PRODUCT_NAME = 'Romp'
