<!doctype html>
<link rel="icon" href="data:," />
