<?xml version="1.0" encoding="utf-8"?>
<!-- The devices that open the app, in decimal. They match src/ports/usbIds.ts. -->
<resources>
    <!-- CH340 -->
    <usb-device product-id="29987" vendor-id="6790" />
    <!-- CH340K -->
    <usb-device product-id="29986" vendor-id="6790" />
    <!-- CH341 -->
    <usb-device product-id="21795" vendor-id="6790" />
    <!-- CH343 -->
    <usb-device product-id="21971" vendor-id="6790" />
    <!-- CP210x -->
    <usb-device product-id="60000" vendor-id="4292" />
    <!-- FTDI -->
    <usb-device product-id="24577" vendor-id="1027" />
    <usb-device product-id="24596" vendor-id="1027" />
    <usb-device product-id="24597" vendor-id="1027" />
    <!-- Arduino -->
    <usb-device vendor-id="9025" />
    <usb-device vendor-id="10755" />
    <!-- Pololu Maestro -->
    <usb-device product-id="137" vendor-id="8187" />
    <usb-device product-id="138" vendor-id="8187" />
    <usb-device product-id="139" vendor-id="8187" />
    <usb-device product-id="140" vendor-id="8187" />
</resources>
