"""Korean provinces and cities: codes, names, center points and name resolution."""
